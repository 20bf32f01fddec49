import {
  CardDetailScreen,
  FamilyDetailScreen,
  LexiconScreen,
} from '../../features/lexicon';
import { createTabOptions, Stack, Tab } from '../navigators';

export const LEXICON_TAB = (
  <Tab.Screen
    name="Lexicon"
    component={LexiconScreen}
    options={createTabOptions('Lexicon', 'book-open-page-variant-outline')}
  />
);

export const LEXICON_SCREENS = (
  <>
    <Stack.Screen name="FamilyDetail" component={FamilyDetailScreen} />
    <Stack.Screen name="CardDetail" component={CardDetailScreen} />
  </>
);
