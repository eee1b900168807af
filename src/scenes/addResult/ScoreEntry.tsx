import {Fragment, type ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/Card';
import {ErrorText} from 'components/ErrorText';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {
  getMaxSetCount,
  hasTiebreak,
  type EntryError,
  type ScoreText,
  type SetEntry,
} from 'features/insights';
import {getSetsToWin, TEAMS, type MatchRules} from 'features/scoring';
import {translate} from 'i18n';
import {formatSetName} from 'i18n/insightText';
import {fontFamilies} from 'theme/tokens';

import {formatEntryError} from './errorText';

type ScoreRowProps = {
  label: string;
  hint?: string;
  score: ScoreText;
  onChange(score: ScoreText): void;
};

function ScoreRow({label, hint, score, onChange}: ScoreRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="bodyStrong" isCompact>
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" tone="secondary" isCompact>
            {hint}
          </Text>
        )}
      </View>
      {TEAMS.map(team => (
        <View key={team} className="w-19">
          <TextField
            label={translate('insights.addResult.field', {
              set: label,
              team: translate(`match.team.${team}`),
            })}
            isLabelHidden
            inputMode="numeric"
            placeholder="–"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            value={score[team]}
            onChangeText={text => onChange({...score, [team]: text})}
            style={{
              fontFamily: fontFamilies.black,
              fontSize: 22,
              lineHeight: 28,
              textAlign: 'center',
            }}
          />
        </View>
      ))}
    </View>
  );
}

type ScoreEntryProps = {
  rules: MatchRules;
  entries: readonly SetEntry[];
  error: EntryError | null;
  onChange(setIndex: number, entry: SetEntry): void;
};

export function ScoreEntry({
  rules,
  entries,
  error,
  onChange,
}: ScoreEntryProps): ReactElement {
  const setCount = getMaxSetCount(rules);
  const errorSetIndex =
    error?.type === 'noWinner' ? setCount - 1 : error?.setIndex;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text
          role="heading"
          variant="label"
          tone="secondary"
          isCompact
          className="flex-1">
          {translate('insights.addResult.score')}
        </Text>
        {TEAMS.map(team => (
          <Text
            key={team}
            variant="label"
            tone={`team${team}`}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="w-19 text-center">
            {translate(`match.team.${team}`)}
          </Text>
        ))}
      </View>
      {entries.slice(0, setCount).map((entry, setIndex) => {
        const setName = formatSetName(rules, setIndex);
        return (
          <Fragment key={setIndex}>
            <ScoreRow
              label={setName}
              hint={
                setIndex >= getSetsToWin(rules)
                  ? translate('insights.addResult.ifPlayed')
                  : undefined
              }
              score={entry.score}
              onChange={score => onChange(setIndex, {...entry, score})}
            />
            {hasTiebreak(rules, entry, setIndex) && (
              <ScoreRow
                label={translate('insights.addResult.tiebreakOf', {
                  set: setName,
                })}
                hint={translate('insights.addResult.optional')}
                score={entry.tiebreakPoints}
                onChange={tiebreakPoints =>
                  onChange(setIndex, {...entry, tiebreakPoints})
                }
              />
            )}
            {error && errorSetIndex === setIndex && (
              <ErrorText text={formatEntryError(error, rules, entries)} />
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}
