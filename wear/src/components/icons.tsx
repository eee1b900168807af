import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from 'theme/tokens';

// The watch links no SVG library, so its icons are drawn with borders.

export function UndoIcon(): ReactElement {
  return (
    <View style={styles.undo}>
      <View style={styles.undoCurve} />
      <View style={styles.undoShaft} />
      <View style={styles.undoHead} />
    </View>
  );
}

export function HeartIcon(): ReactElement {
  return (
    <View style={styles.heart}>
      <View style={[styles.heartLobe, styles.leftLobe]} />
      <View style={[styles.heartLobe, styles.rightLobe]} />
    </View>
  );
}

const styles = StyleSheet.create({
  undo: {width: 18, height: 18},
  undoCurve: {
    position: 'absolute',
    top: 5,
    left: 7,
    width: 11,
    height: 13,
    borderWidth: 2,
    borderLeftWidth: 0,
    borderTopRightRadius: 7,
    borderBottomRightRadius: 7,
    borderColor: colors.text,
  },
  undoShaft: {
    position: 'absolute',
    top: 5,
    left: 1,
    width: 7,
    height: 2,
    backgroundColor: colors.text,
  },
  undoHead: {
    position: 'absolute',
    top: 2,
    left: 1,
    width: 8,
    height: 8,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.text,
    transform: [{rotate: '45deg'}],
  },
  heart: {width: 12, height: 11},
  heartLobe: {
    position: 'absolute',
    width: 6,
    height: 10,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.teamB,
  },
  leftLobe: {left: 1.6, transform: [{rotate: '-45deg'}]},
  rightLobe: {right: 1.6, transform: [{rotate: '45deg'}]},
});
