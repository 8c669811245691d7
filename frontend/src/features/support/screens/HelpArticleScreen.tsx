import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  Notice,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '@/components/ui';
import { useAppNavigation, useRouteParams } from '@/navigation/routes';

import { ContactRow } from '../components/ContactRow';

function StepRow({ stepNumber, text }: { stepNumber: number; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-brand-tint">
        <Text variant="label" color="success" allowFontScaling={false}>
          {stepNumber}
        </Text>
      </View>
      <Text className="flex-1 pt-0.5">
        {text.split('*').map((part, index) => (
          <Text key={index} weight={index % 2 === 1 ? 'semibold' : 'regular'}>
            {part}
          </Text>
        ))}
      </Text>
    </View>
  );
}

export function HelpArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { article, link } = useRouteParams('HelpArticle');
  return (
    <Screen>
      <ScreenHeader title={article.title} subtitle={t('support.help')} />
      <ScrollBody>
        <Card className="gap-4">
          {article.steps.map((text, index) => (
            <StepRow key={text} stepNumber={index + 1} text={text} />
          ))}
        </Card>
        <Notice icon="bulb-outline" message={article.tip} />
        <ContactRow title={t('support.contact.moreHelp')} />
      </ScrollBody>
      {link && (
        <ActionBar>
          <Button
            icon="arrow-forward"
            label={t('support.firstSteps.start')}
            onPress={() => navigation.dispatch(StackActions.replace(link.name, link.params))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
