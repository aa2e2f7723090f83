import { ImportProductsScreen } from './ImportProductsScreen';
import { ExportDataScreen } from './ExportDataScreen';

export type CsvRoutes = { ImportProducts: undefined; ExportData: undefined };

export const csvScreens = {
  ImportProducts: ImportProductsScreen,
  ExportData: ExportDataScreen,
};
