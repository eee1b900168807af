import Tablet from 'lucide-react-native/icons/tablet';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {FixedText} from 'components/FixedText';
import {ListRow} from 'components/ListRow';
import {Screen} from 'components/Screen';
import {Skew} from 'components/Skew';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {translate} from 'i18n';

import type {PairDisplayViewModel} from './usePairDisplayViewModel';

const STEPS = ['network', 'open', 'scan'] as const;
const CODE_PLACEHOLDER = 'XXXX-XXXX-XXXX-XXXX';

export function CodeForm({
  viewModel,
}: {
  viewModel: PairDisplayViewModel;
}): ReactElement {
  const {codeError} = viewModel;
  return (
    <Screen
      title={translate('display.pair.header')}
      footer={
        <Button
          className="flex-1"
          label={translate('display.pair.connect')}
          onPress={viewModel.submitCode}
        />
      }>
      <Card className="gap-3">
        <Text role="heading" variant="heading">
          {translate('display.pair.heading')}
        </Text>
        {STEPS.map((step, index) => (
          <View key={step} className="flex-row items-center gap-3">
            <View className="h-7 w-8 items-center justify-center">
              <Skew className="absolute inset-0">
                <View className="grow rounded-sm bg-accent" />
              </Skew>
              <FixedText size={15}>{index + 1}</FixedText>
            </View>
            <Text className="flex-1">
              {translate(`display.pair.steps.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
      <TextField
        label={translate('display.pair.codeLabel')}
        placeholder={CODE_PLACEHOLDER}
        value={viewModel.code}
        error={codeError && translate(`display.pair.codeError.${codeError}`)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={viewModel.changeCode}
        onSubmitEditing={viewModel.submitCode}
      />
      <Text variant="caption" tone="secondary">
        {translate('display.pair.privacy')}
      </Text>
      <Card padding="rows">
        <ListRow
          icon={Tablet}
          title={translate('display.receive.title')}
          subtitle={translate('display.receive.hint')}
          onPress={viewModel.becomeDisplay}
        />
      </Card>
    </Screen>
  );
}
