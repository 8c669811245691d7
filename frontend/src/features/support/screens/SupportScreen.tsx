import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardList,
  ListRow,
  NoResultsView,
  Screen,
  ScreenHeader,
  SearchField,
} from '@/components/ui';
import { useAppNavigation } from '@/navigation/routes';

import { ContactRow } from '../components/ContactRow';
import { FirstStepsCard } from '../components/FirstStepsCard';
import { listHelpEntries, searchHelp } from '../helpSearch';
import { useFirstSteps } from '../hooks/useFirstSteps';
import { useUnlockedFarm } from '../hooks/useUnlockedFarm';

/** Shows nothing when the steps cannot be read, so that the help works on a failing database. */
function FirstStepsLink(): ReactNode {
  const navigation = useAppNavigation();
  const { steps = [] } = useFirstSteps();
  return (
    steps.length > 0 && (
      <FirstStepsCard steps={steps} onPress={() => navigation.navigate('FirstSteps')} />
    )
  );
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const farm = useUnlockedFarm();
  const [searchText, setSearchText] = useState('');
  const entries = listHelpEntries(farm?.permissions);
  const matches = searchHelp(entries, searchText);

  const shortcuts = (
    <>
      {farm && <FirstStepsLink />}
      <ContactRow title={t('support.contact.title')} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('support.title')}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('support.search')}
        />
      </ScreenHeader>
      <CardList
        key={matches && searchText}
        header={matches ? undefined : shortcuts}
        items={matches ?? entries}
        getKey={({ article }) => article.title}
        getSection={({ sectionTitle }) => ({
          title: matches ? t('support.results') : sectionTitle,
        })}
        renderItem={({ article }) => (
          <ListRow
            icon={article.icon}
            title={article.title}
            onPress={() => navigation.navigate('HelpArticle', { article })}
          />
        )}
        empty={
          <NoResultsView message={t('support.noResults')}>
            <ContactRow />
          </NoResultsView>
        }
      />
    </Screen>
  );
}
