import { type ComponentProps, type ReactNode, useState } from 'react';

import { Notice, type Option, OptionSheet, type OptionValue } from '@/components/ui';

interface QuestionNoticeProps<Value extends OptionValue> extends Pick<
  ComponentProps<typeof Notice>,
  'tone' | 'title' | 'message'
> {
  actionLabel: string;
  sheetTitle: string;
  sheetHint: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
}

/** A notice whose action opens a sheet of answers. */
export function QuestionNotice<Value extends OptionValue>({
  tone,
  title,
  message,
  actionLabel,
  sheetTitle,
  sheetHint,
  ...listProps
}: QuestionNoticeProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone={tone}
        title={title}
        message={message}
        action={{ label: actionLabel, onPress: () => setIsOpen(true) }}
      />
      <OptionSheet
        isOpen={isOpen}
        title={sheetTitle}
        subtitle={sheetHint}
        onClose={() => setIsOpen(false)}
        {...listProps}
      />
    </>
  );
}
