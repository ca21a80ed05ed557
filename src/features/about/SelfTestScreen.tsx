import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../board/context';
import { STEP_NAMES, SelfTest, type Result } from '../../board/selfTest/selfTest';
import type { StepName } from '../../board/selfTest/steps';
import { selfTestWords as say } from '../../i18n/en/selfTest';
import { Card, Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon, type LucideIcon } from '../../ui/Icon';
import { LiveText } from '../../ui/LiveText';
import { useGo } from '../../ui/navigation';
import { Section } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Text, type Tone } from '../../ui/Text';

const MARKS: Record<Result['state'], { icon: LucideIcon; tone: Tone }> = {
  untried: { icon: CircleDashed, tone: 'muted' },
  running: { icon: CircleDot, tone: 'muted' },
  asking: { icon: CircleDot, tone: 'accent' },
  passed: { icon: CircleCheck, tone: 'green' },
  failed: { icon: CircleX, tone: 'danger' },
};

/** These steps are tried on the pages that the family will use. */
const PAGES: Partial<Record<StepName, 'DoorTest' | 'Photos'>> = { camera: 'DoorTest', photos: 'Photos' };

export const SelfTestScreen = (): ReactNode => (
  <Screen title={say.title} back scroll>
    <Columns>
      <Card>
        {STEP_NAMES.map((step) => (
          <Step key={step} step={step} />
        ))}
      </Card>
      <Report />
    </Columns>
  </Screen>
);

function statusOf(result: Result, hint: string): string {
  if (result.state === 'untried') return hint;
  const status = result.state === 'asking' ? result.question : say.states[result.state];
  return result.note ? `${status}\n${result.note}` : status;
}

const Step = observer(function Step({ step }: { step: StepName }): ReactNode {
  const test = useStore(SelfTest);
  const go = useGo();
  const result = test.result(step);
  const { title, hint } = say.steps[step];

  async function run(): Promise<void> {
    const page = PAGES[step];
    if ((await test.run(step)).state === 'asking' && page) go.to(page);
  }

  return (
    <Column gap="half">
      <Row>
        <Icon {...MARKS[result.state]} />
        <Column gap="none" grow>
          <Text size="label" weight="medium">
            {title}
          </Text>
          <LiveText size="caption" tone={MARKS[result.state].tone}>
            {statusOf(result, hint)}
          </LiveText>
        </Column>
        <Button label={say.tryStep(title)} text={say.try} onPress={run} />
      </Row>
      {result.state === 'asking' && (
        <Row gap="half">
          <Button
            grow
            kind="primary"
            label={say.answer(say.yes, title)}
            text={say.yes}
            onPress={() => test.answer(step, true)}
          />
          <Button grow label={say.answer(say.no, title)} text={say.no} onPress={() => test.answer(step, false)} />
        </Row>
      )}
    </Column>
  );
});

const Report = observer(function Report(): ReactNode {
  const test = useStore(SelfTest);
  return (
    <Section title={say.result} icon={ClipboardList}>
      <Text size="label" tone="muted">
        {say.resultHint}
      </Text>
      <Text size="caption" selectable>
        {test.report()}
      </Text>
      <Row wrap gap="half">
        <Button grow kind="primary" icon={Copy} label={say.copy} onPress={() => test.hand('copy')} />
        <Button grow icon={Send} label={say.send} onPress={() => test.hand('text')} />
      </Row>
    </Section>
  );
});
