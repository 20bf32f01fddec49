import animalic from './animalic.json';
import citrus from './citrus.json';
import earthy from './earthy.json';
import floral from './floral.json';
import fruity from './fruity.json';
import green from './green.json';
import herbal from './herbal.json';
import household from './household.json';
import resinous from './resinous.json';
import roasted from './roasted.json';
import savoury from './savoury.json';
import smoky from './smoky.json';
import spice from './spice.json';
import sweet from './sweet.json';
import woody from './woody.json';

export const CARDS_BY_FAMILY_ID = {
  animalic,
  citrus,
  earthy,
  floral,
  fruity,
  green,
  herbal,
  household,
  resinous,
  roasted,
  savoury,
  smoky,
  spice,
  sweet,
  woody,
};
