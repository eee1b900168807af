import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {getDraftLineup, getDraftRules} from 'features/players';
import {colors} from 'theme/tokens';

import {Chip} from '../components/Chip';
import {Label} from '../components/Label';
import {Page} from '../components/Page';
import {useWear} from '../useWear';
import {formatLength, formatOtherPlayers, formatRuleName} from './matchText';
import {OptionsScene} from './OptionsScene';

function LinkWarning(): ReactElement | null {
  const {state, translate} = useWear();
  const count = state.session.outbox.filter(
    ({type}) => type === 'result',
  ).length;
  if (!state.isIncompatible && (count === 0 || state.isPhoneReachable)) {
    return null;
  }
  return (
    <Label size={11} color={colors.highlight} numberOfLines={1}>
      {state.isIncompatible
        ? translate('wear.incompatible')
        : translate('wear.waitingMatches', {count})}
    </Label>
  );
}

export function StartScene(): ReactElement {
  const {controller, state, translate} = useWear();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) {
    return <OptionsScene onClose={() => setIsEditing(false)} />;
  }
  const {draft, settings} = state.session;
  const rules = getDraftRules(draft);
  const names = formatOtherPlayers(
    getDraftLineup(draft),
    settings?.playerNames ?? {},
  );
  return (
    <Page>
      <View style={styles.heading}>
        <Label role="heading" size={21} weight="black">
          {translate(`match.sport.${draft.sport}`)}
        </Label>
        <Label size={11} color={colors.textSecondary}>
          {`${formatRuleName(translate, rules)} · ${formatLength(
            translate,
            rules,
          )}`}
        </Label>
        {names !== null && (
          <Label size={11} color={colors.teamA} numberOfLines={1}>
            {names}
          </Label>
        )}
        <LinkWarning />
      </View>
      <Chip
        label={translate('wear.start')}
        variant="primary"
        onPress={controller.startMatch}
      />
      <View style={styles.options}>
        <Chip
          label={translate('wear.options.title')}
          onPress={() => setIsEditing(true)}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {alignSelf: 'stretch'},
  options: {width: '64%'},
});
