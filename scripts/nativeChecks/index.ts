import {checkAndroidResources} from './androidResources';
import {checkAutolinking} from './autolinking';
import {checkCodegen} from './codegen';
import {checkKotlinStyle} from './kotlinStyle';
import {checkManifests} from './manifests';
import {checkPropertyLists} from './propertyLists';
import {checkSwiftSyntax} from './swiftSyntax';
import {checkTranslations} from './translations';
import {checkXcodeProject} from './xcodeProject';
import {checkXmlSyntax} from './xml';

/** Each check returns one message per problem. None needs a platform SDK, so none type-checks native code. */
const CHECKS: Record<string, () => string[]> = {
  codegen: checkCodegen,
  autolinking: checkAutolinking,
  xcode: checkXcodeProject,
  swift: checkSwiftSyntax,
  ktlint: checkKotlinStyle,
  xml: checkXmlSyntax,
  plists: checkPropertyLists,
  manifests: checkManifests,
  resources: checkAndroidResources,
  translations: checkTranslations,
};

function runCheck(name: string): string[] {
  if (!(name in CHECKS)) {
    return [`Unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`];
  }
  try {
    return CHECKS[name]();
  } catch (error) {
    return [String(error)];
  }
}

const requestedNames = process.argv.slice(2);
const names = requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS);
for (const name of names) {
  const problems = runCheck(name);
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`       ${problem}`);
    process.exitCode = 1;
  }
}
