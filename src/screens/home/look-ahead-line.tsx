import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/components/format';
import { Icon } from '@/components/icon';
import { Column, Line } from '@/components/stack';
import { PhraseText, Text } from '@/components/text';
import { radius, space } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { lookAheadPhrase } from '@/domain/plan/wording';
import { changeSettings } from '@/store/commands/setup';
import { useHousehold, usePlan } from '@/store/hooks';

import { useActions } from '../shared/use-actions';

export function LookAheadLine() {
  const plan = usePlan();
  const { holdBack } = useHousehold().settings;
  const format = useFormat();
  const { save, report } = useActions();
  if (!plan.lookAhead) return null;

  return (
    <Line ground="figureWell" style={styles.well}>
      <Icon glyph={ShieldAlert} color="onFigureWarning" size={20} />
      <Column grow>
        <PhraseText
          phrase={lookAheadPhrase(plan.lookAhead, plan, format)}
          variant="small"
          color="onFigureWarning"
        />
        {plan.lowerCents < plan.safeCents && (
          <Touchable
            style={styles.link}
            onPress={() => report(save(changeSettings({ holdBack: !holdBack })))}
          >
            <Text variant="label" color="onFigureWarning" style={styles.underlined}>
              {holdBack ? 'Stop holding this back' : 'Always hold this back'}
            </Text>
          </Touchable>
        )}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'flex-start', borderRadius: radius.m, marginTop: space.s, padding: space.m },
  link: { paddingVertical: space.m, marginTop: -space.s, marginBottom: -space.m },
  underlined: { textDecorationLine: 'underline' },
});
