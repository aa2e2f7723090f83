import { checkout } from './checkout';
import { common } from './common';
import { csv } from './csv';
import { errors } from './errors';
import { inventory } from './inventory';
import { profile, signIn, taxes, terminals } from './profile';
import { sales } from './sales';
import { snap } from './snap';
import { sync } from './sync';

export const en = {
  checkout,
  common,
  csv,
  errors,
  inventory,
  profile,
  sales,
  signIn,
  snap,
  sync,
  taxes,
  terminals,
};
