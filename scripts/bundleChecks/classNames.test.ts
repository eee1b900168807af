import {listClassNames, listSupportedClassNames} from './classNames';

describe('listClassNames', () => {
  test('finds the classes of props, templates and constants', () => {
    const source = `
      const TONE_CLASSES = {muted: 'text-textMuted'};
      const view = <View className={\`flex-1 \${isOn ? 'gap-2' : ''} p-3\`} />;`;
    expect(listClassNames(source)).toEqual([
      'text-textMuted',
      'flex-1',
      'gap-2',
      'p-3',
    ]);
  });

  test('ignores quoted keys', () => {
    const source = `const SIZE_CLASSES = {'2xl': 'text-2xl'};`;
    expect(listClassNames(source)).toEqual(['text-2xl']);
  });

  test('ignores other props and compared strings', () => {
    const source = `<View role="alert" className={clsx(size === 'small' && 'p-3')} />`;
    expect(listClassNames(source)).toEqual(['p-3']);
  });
});

describe('listSupportedClassNames', () => {
  test('leaves out a class with an incompatible standard property', () => {
    const rules = `{grow:{},"gap-x-1":{warnings:[{property:"-moz-column-gap"}]},grid:{warnings:[{property:"display"}]}}`;
    const bundle = `(0, runtime.injectData)({"$compiled":true,rules:${rules}});`;
    expect(listSupportedClassNames(bundle)).toEqual(['grow', 'gap-x-1']);
  });

  test('is empty for a bundle without styles', () => {
    expect(listSupportedClassNames('run();')).toEqual([]);
  });
});
