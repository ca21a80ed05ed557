import Check from 'lucide-react-native/icons/check';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { version } from '../../../package.json';
import { aboutWords as say } from '../../i18n/en/about';
import { words } from '../../i18n/en/common';
import { Card, Column, Row } from '../../ui/Box';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { loadable } from '../../ui/loadable';
import { Section } from '../../ui/rows';
import { Columns, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

const Licences = loadable(async () => (await import('./Licences')).Licences);

export function AboutScreen(): ReactNode {
  const { dp } = useTheme();
  const [listed, setListed] = useState(false);
  return (
    <Screen title={say.title} back scroll>
      <Columns>
        <>
          <Card>
            <Row>
              <Icon icon={Refrigerator} tone="accent" size={dp(72)} />
              <Column gap="none" grow>
                <Text weight="bold">{words.appName}</Text>
                <Text size="label" tone="muted">
                  {say.version(version)}
                </Text>
              </Column>
            </Row>
          </Card>
          <Section title={say.privacy} icon={ShieldCheck}>
            {say.promises.map((promise) => (
              <Row key={promise}>
                <Icon icon={Check} tone="green" />
                <Text size="label" grow>
                  {promise}
                </Text>
              </Row>
            ))}
          </Section>
        </>
        <Section title={say.licences} icon={Scale}>
          <Text size="label" tone="muted">
            {say.builtWith}
          </Text>
          <Button label={listed ? say.hideLicences : say.showLicences} onPress={() => setListed(!listed)} />
          {listed && <Licences />}
        </Section>
      </Columns>
    </Screen>
  );
}
