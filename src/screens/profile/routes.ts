import { EditProfileScreen } from './EditProfileScreen';
import { TaxesScreen } from './taxes/TaxesScreen';
import { TaxFormScreen } from './taxes/TaxFormScreen';
import { TerminalsScreen } from './terminals/TerminalsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';

export type ProfileRoutes = {
  EditProfile: undefined;
  Taxes: undefined;
  TaxForm: { taxId: string } | undefined;
  Terminals: undefined;
  DeleteAccount: undefined;
};

export const profileScreens = {
  EditProfile: EditProfileScreen,
  Taxes: TaxesScreen,
  TaxForm: TaxFormScreen,
  Terminals: TerminalsScreen,
  DeleteAccount: DeleteAccountScreen,
};
