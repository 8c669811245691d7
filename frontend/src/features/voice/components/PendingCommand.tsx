import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  canPrintOnEarTag,
  EarTag,
  IconButton,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  SectionLabel,
  Text,
} from '@/components/ui';
import { AnimalNotices } from '@/features/herd/components/AnimalNotices';
import { READING_ICONS } from '@/features/readings/labels';
import { useIsTallScreen } from '@/hooks/useIsTallScreen';
import { formatNumber } from '@/i18n';

import { ACTION_ICONS, describeCommand } from '../labels';
import type { CommandReview } from '../services/reviewCommand';

function CommandValues({ review: { command, plan } }: { review: CommandReview }): ReactNode {
  const { t } = useTranslation();
  const isTall = useIsTallScreen();
  const description = describeCommand(command);
  const detail = plan?.detail ?? description.detail;
  const tag = plan?.animal?.tag ?? command.tag;
  const icon =
    command.action === 'reading' ? READING_ICONS[command.type] : ACTION_ICONS[command.action];
  return (
    <>
      {tag === undefined ? (
        <IconTile icon={icon} size={isTall ? 64 : 52} />
      ) : (
        <EarTag tag={tag} size={isTall ? 'large' : 'medium'} />
      )}
      <View className="flex-1 pl-3">
        {tag !== undefined && !canPrintOnEarTag(tag) && (
          <Text variant="bodyStrong">{t('herd.tagTitle', { tag })}</Text>
        )}
        {command.action === 'weigh' ? (
          <View className="flex-row items-baseline gap-1.5">
            <Text variant="display">{formatNumber(command.weightKg)}</Text>
            <Text variant="helper" color="secondary">
              {t('common.units.kg')}
            </Text>
          </View>
        ) : (
          <Text variant={isTall ? 'metric' : 'heading'}>{description.title}</Text>
        )}
        {detail !== '' && (
          <Text variant="helper" color="secondary">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

interface PendingCommandProps {
  review: CommandReview;
  isDisabled: boolean;
  onEdit: () => void;
  onSelectChoice: (choiceIndex: number) => void;
}

export function PendingCommand({
  review,
  isDisabled,
  onEdit,
  onSelectChoice,
}: PendingCommandProps): ReactNode {
  const { t } = useTranslation();
  const isTall = useIsTallScreen();
  const { command, plan, prompt, choices } = review;
  return (
    <>
      <SectionLabel title={t(`voice.actions.${command.action}`)} />
      {choices.length === 0 && (
        <View className="-mr-3 flex-row items-center">
          <CommandValues review={review} />
          <IconButton
            icon="create-outline"
            label={t('voice.edit.title')}
            isDisabled={isDisabled}
            onPress={onEdit}
          />
        </View>
      )}
      {plan?.warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <Text variant={isTall ? 'heading' : 'bodyStrong'}>{prompt}</Text>
      {plan?.animal && <AnimalNotices animal={plan.animal} />}
      {choices.length > 0 && (
        <RowGroup>
          {choices.map(({ id, label, detail }, index) => (
            <ListRow
              key={id}
              title={t('voice.choice', { position: index + 1, label })}
              subtitle={detail}
              onPress={() => onSelectChoice(index)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
