import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, Chip, Text, TextBox } from '@/components/ui';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/seed/testLogins';

import type { DevControl, DevControlGroup } from './devControl';

const styles = StyleSheet.create({
  panel: { gap: 12 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  inputControl: { width: '100%', paddingTop: 6 },
  login: { flexDirection: 'row', justifyContent: 'space-between', paddingVertical: 2 },
});

function LoginLine({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View style={styles.login}>
      <Text variant="helper" color="secondary">
        {label}
      </Text>
      <Text variant="label" style={{ userSelect: 'all' }}>
        {children}
      </Text>
    </View>
  );
}

function ControlButton({
  control,
  onResult,
}: {
  control: DevControl;
  onResult: (text: string) => void;
}): ReactNode {
  const [input, setInput] = useState(control.defaultInput ?? '');

  async function runControl(): Promise<void> {
    const result = await control.run(input);
    onResult(`${control.label}: ${result === undefined ? 'done' : JSON.stringify(result)}`);
  }

  const button = <Chip label={control.label} onPress={runControl} />;
  if (control.defaultInput === undefined) {
    return button;
  }
  return (
    <View style={styles.inputControl}>
      <TextBox
        aria-label={`${control.label} input`}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={runControl}
      />
      {button}
    </View>
  );
}

function ControlCard({ title, controls }: DevControlGroup): ReactNode {
  const [resultText, setResultText] = useState('');
  return (
    <Card title={title}>
      <View style={styles.controls}>
        {controls.map((control) => (
          <ControlButton key={control.id} control={control} onResult={setResultText} />
        ))}
      </View>
      <Text variant="caption" color="muted" selectable>
        {resultText}
      </Text>
    </Card>
  );
}

export function ControlPanel({
  groups,
  height,
}: {
  groups: readonly DevControlGroup[];
  height: number;
}): ReactNode {
  return (
    <View role="complementary" aria-label="Dev controls" style={{ width: 340, height }}>
      <ScrollView contentContainerStyle={styles.panel}>
        <Card title="Test logins">
          {TEST_LOGINS.map(({ role, email }) => (
            <LoginLine key={email} label={role}>
              {email}
            </LoginLine>
          ))}
          <LoginLine label="password">{TEST_PASSWORD}</LoginLine>
        </Card>
        {groups.map((group) => (
          <ControlCard key={group.title} {...group} />
        ))}
      </ScrollView>
    </View>
  );
}
