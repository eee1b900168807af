import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from 'theme/tokens';

import {Chip} from '../components/Chip';
import {Label} from '../components/Label';
import {Page} from '../components/Page';
import type {Notice} from '../session/watchState';
import {useWear} from '../useWear';

export function NoticeScene({notice}: {notice: Notice}): ReactElement {
  const {controller, translate} = useWear();
  return (
    <Page>
      <View role="alert" style={styles.text}>
        <Label role="heading" size={15} weight="black" color={colors.highlight}>
          {translate(`wear.notice.${notice}.title`)}
        </Label>
        <Label>{translate(`wear.notice.${notice}.message`)}</Label>
      </View>
      <View style={styles.action}>
        <Chip
          label={translate(notice === 'loadFailed' ? 'wear.retry' : 'wear.ok')}
          onPress={controller.dismissNotice}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  text: {gap: 2, paddingTop: 8, paddingBottom: 4},
  action: {width: '70%'},
});
