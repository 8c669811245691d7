import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../buttons/Button';
import type { IconName } from '../content/Icon';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { createSubmitHandler, type ErrorFields, FormErrorNotice } from './submission';
import { useDiscardGuard } from './useDiscardGuard';

/** Keeps the error line below the focused field visible. */
const FOCUSED_FIELD_MARGIN = 40;

/** Scrolling fields above an action bar. Both stay above the keyboard. */
export function FormBody({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ padding: 16, gap: 16 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar>{actions}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

interface FormScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  headerContent?: ReactNode;
  submitLabel: string;
  submitIcon?: IconName;
  /** Saves, then navigates or resets the form. The discard guard is off until it returns. */
  onSubmit: (values: Output) => unknown;
  /** A second way to save, such as "Salvar e cadastrar outro". */
  secondarySubmit?: { label: string; onSubmit: (values: Output) => unknown };
  errorFields?: ErrorFields<NoInfer<Values>>;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  headerActions,
  headerContent,
  submitLabel,
  submitIcon,
  onSubmit,
  secondarySubmit,
  errorFields,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  useDiscardGuard(isDirty && !isSubmitting);

  const actions = (
    <>
      <FormErrorNotice control={form.control} includesFieldErrors />
      <Button
        label={submitLabel}
        icon={submitIcon}
        isBusy={isSubmitting}
        onPress={createSubmitHandler(form, onSubmit, errorFields)}
      />
      {secondarySubmit && (
        <Button
          variant="ghost"
          label={secondarySubmit.label}
          isDisabled={isSubmitting}
          onPress={createSubmitHandler(form, secondarySubmit.onSubmit, errorFields)}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} actions={headerActions}>
        {headerContent}
      </ScreenHeader>
      <FormBody actions={actions}>{children}</FormBody>
    </Screen>
  );
}
