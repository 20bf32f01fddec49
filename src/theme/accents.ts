import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Emotion } from '../domain/diary/emotion';
import type { FamilyId } from '../domain/lexicon/lexicon';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const EMOTION_COLORS: Record<Emotion, string> = {
  joy: '#E9B23C',
  trust: '#7FB069',
  fear: '#3F9C8F',
  surprise: '#4BA3D1',
  sadness: '#7486D2',
  disgust: '#AA78C6',
  anger: '#E06668',
  anticipation: '#E8864A',
};

export const FAMILY_COLORS: Record<FamilyId, string> = {
  citrus: '#EDBE35',
  fruity: '#E5695F',
  floral: '#DF86B0',
  green: '#7DB556',
  herbal: '#48A088',
  spice: '#C8552F',
  sweet: '#E6AC7C',
  roasted: '#85563D',
  savoury: '#A39A45',
  woody: '#A87C52',
  resinous: '#DB8C26',
  smoky: '#77717F',
  animalic: '#96566B',
  earthy: '#5598BD',
  household: '#8E8AD3',
};

export const FAMILY_ICONS: Record<FamilyId, IconName> = {
  citrus: 'fruit-citrus',
  fruity: 'fruit-cherries',
  floral: 'flower-tulip-outline',
  green: 'leaf',
  herbal: 'sprout-outline',
  spice: 'shaker-outline',
  sweet: 'cupcake',
  roasted: 'coffee-outline',
  savoury: 'cheese',
  woody: 'pine-tree-variant-outline',
  resinous: 'candle',
  smoky: 'fire',
  animalic: 'paw-outline',
  earthy: 'weather-pouring',
  household: 'home-outline',
};
