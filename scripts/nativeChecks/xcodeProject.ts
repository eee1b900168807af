import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  XcodeProject,
  type PBXResourcesBuildPhase,
  type PBXSourcesBuildPhase,
} from '@bacons/xcode';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {listFiles, resolvePath} from './files';
import {compareLists} from './lists';
import {readPropertyList} from './propertyLists';

type ProjectNode = {
  uuid: string;
  props: {path?: string; children?: ProjectNode[]};
};
type ProjectFile = {filePath: string; ids: string[]};

const FONT_DIRECTORY = 'src/assets/fonts';
const SOURCE_PATTERN = /\.(swift|mm?)$/;
const RESOURCE_PATTERN = /\.(xcassets\/.*|storyboard|strings|xcprivacy)$/;

/** Each target's files are in ios/<name>. */
const TARGET_SETTINGS: Record<string, Record<string, string>> = {
  Rallycall: {
    CODE_SIGN_ENTITLEMENTS: 'Rallycall/Rallycall.entitlements',
    INFOPLIST_FILE: 'Rallycall/Info.plist',
    PRODUCT_BUNDLE_IDENTIFIER: 'app.rallycall',
  },
  RallycallWatch: {
    CODE_SIGN_ENTITLEMENTS: 'RallycallWatch/RallycallWatch.entitlements',
    INFOPLIST_FILE: 'RallycallWatch/Info.plist',
    PRODUCT_BUNDLE_IDENTIFIER: 'app.rallycall.watchkitapp',
    SDKROOT: 'watchos',
  },
};

/** The files under `node`, each with the ids of itself and its groups. */
function listProjectFiles(node: ProjectNode, directory: string): ProjectFile[] {
  const nodePath = path.join(directory, node.props.path ?? '');
  const files = node.props.children?.flatMap(child =>
    listProjectFiles(child, nodePath),
  ) ?? [{filePath: nodePath, ids: []}];
  return files.map(file => ({...file, ids: [...file.ids, node.uuid]}));
}

/** Relative to the root. A localized resource is a group, so it counts once per language. */
function listPhaseFiles(
  phase: PBXSourcesBuildPhase | PBXResourcesBuildPhase,
): string[] {
  const {mainGroup} = phase.getXcodeProject().rootObject.props;
  const phaseIds = phase.getFileReferences().map(reference => reference?.uuid);
  return listProjectFiles(mainGroup, 'ios')
    .filter(({ids}) => ids.some(id => phaseIds.includes(id)))
    .map(({filePath}) => filePath);
}

function checkFiles(target: PBXNativeTarget): string[] {
  const {name} = target.props;
  const directory = `ios/${name}`;
  const fontNames = readPropertyList(`${directory}/Info.plist`)
    .UIAppFonts as string[];
  const resources = listPhaseFiles(target.getResourcesBuildPhase());
  return [
    ...compareLists(
      `The sources phase of ${name}`,
      listPhaseFiles(target.getSourcesBuildPhase()),
      listFiles([directory], SOURCE_PATTERN),
    ),
    ...compareLists(
      `The resources phase of ${name}`,
      resources.filter(filePath => filePath !== `${FONT_DIRECTORY}/OFL.txt`),
      [
        ...listFiles([directory], RESOURCE_PATTERN).map(filePath =>
          filePath.replace(/(\.xcassets)\/.*/, '$1'),
        ),
        ...fontNames.map(fontName => `${FONT_DIRECTORY}/${fontName}`),
      ],
    ),
    ...resources
      .filter(filePath => !existsSync(resolvePath(filePath)))
      .map(filePath => `${name} refers to the missing file ${filePath}`),
  ];
}

function checkSettings(target: PBXNativeTarget): string[] {
  const {name, buildConfigurationList} = target.props;
  return buildConfigurationList.props.buildConfigurations.flatMap(({props}) => {
    const settings = new Map(Object.entries(props.buildSettings));
    return Object.entries(TARGET_SETTINGS[name])
      .filter(([key, value]) => settings.get(key) !== value)
      .map(
        ([key, value]) =>
          `${name} (${props.name}): ${key} is ${settings.get(
            key,
          )}, expected ${value}`,
      );
  });
}

function checkWatchWiring(
  phone: PBXNativeTarget,
  watch: PBXNativeTarget,
): string[] {
  const conditions = {
    'Rallycall must depend on RallycallWatch': phone.props.dependencies.some(
      dependency => dependency.props.target?.uuid === watch.uuid,
    ),
    'Rallycall must embed RallycallWatch.app in its Watch directory':
      phone.props.buildPhases
        .filter(PBXCopyFilesBuildPhase.is)
        .filter(phase => phase.props.dstPath?.endsWith('/Watch'))
        .flatMap(phase => phase.getFileReferences())
        .some(file => file?.uuid === watch.props.productReference?.uuid),
    'RallycallWatch must link the WatchCore package':
      watch.props.packageProductDependencies?.some(
        dependency => dependency.props.productName === 'WatchCore',
      ),
  };
  return Object.entries(conditions)
    .filter(([, isMet]) => !isMet)
    .map(([message]) => message);
}

export function checkXcodeProject(): string[] {
  const project = XcodeProject.open(
    resolvePath('ios/Rallycall.xcodeproj/project.pbxproj'),
  );
  const targets = project.rootObject.props.targets.filter(PBXNativeTarget.is);
  const names = targets.map(target => target.props.name).join(', ');
  const expectedNames = Object.keys(TARGET_SETTINGS).join(', ');
  if (names !== expectedNames) {
    return [`The targets are ${names}, expected ${expectedNames}`];
  }
  const [phone, watch] = targets;
  return [
    ...targets.flatMap(checkFiles),
    ...targets.flatMap(checkSettings),
    ...checkWatchWiring(phone, watch),
  ];
}
