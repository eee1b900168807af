import type {SchemaType} from '@react-native/codegen/lib/CodegenSchema';
import {allGenerators} from '@react-native/codegen/lib/generators/RNCodegen';
import {TypeScriptParser} from '@react-native/codegen/lib/parsers/typescript/parser';
import path from 'node:path';

import {
  listFiles,
  PHONE_ANDROID_SOURCES,
  readText,
  resolvePath,
  WEAR_ANDROID_SOURCES,
} from './files';
import {compareLists, listCaptures, listMissing} from './lists';

type CodegenConfiguration = {
  name: string;
  ios: {modulesProvider: Record<string, string>};
};

/** The Turbo Modules of each Android app, with the directories of their specs and Kotlin sources. */
const ANDROID_APPS = [
  {
    moduleNames: ['NativeLeaderboards', 'NativeWearDataLayer'],
    specDirectories: ['src/services'],
    sourceDirectories: [PHONE_ANDROID_SOURCES],
  },
  {
    moduleNames: [
      'NativeWearDataLayer',
      'NativeWearRecorder',
      'NativeWearSystem',
    ],
    specDirectories: ['wear/src/specs', 'src/services/watchLink'],
    sourceDirectories: [
      WEAR_ANDROID_SOURCES,
      `${PHONE_ANDROID_SOURCES}/java/app/rallycall/wear`,
    ],
  },
];

const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

/** By module name. Like the build, it skips a file that is not named Native*.ts. */
function parseSpecs(directories: string[]): Map<string, SchemaType> {
  const parser = new TypeScriptParser();
  return new Map(
    listFiles(directories, /\/Native\w+\.ts$/).map(filePath => [
      path.parse(filePath).name,
      parser.parseFile(resolvePath(filePath)),
    ]),
  );
}

function findSource(filePaths: string[], pattern: RegExp): string {
  const filePath = filePaths.find(item => pattern.test(readText(item)));
  if (!filePath) {
    throw new Error(`No source file matches ${pattern}`);
  }
  return filePath;
}

function convertJavaType(declaration: string): string {
  const [type] = declaration.replace('@Nullable ', '').trim().split(' ');
  const suffix = declaration.includes('@Nullable') ? '?' : '';
  return (KOTLIN_TYPES[type] ?? type) + suffix;
}

/** In Kotlin's notation: `name(String, Promise): Unit`. */
function listJavaSignatures(java: string): string[] {
  const matches = java.matchAll(/public abstract ([^(\n]+) (\w+)\((.*)\);/g);
  return [...matches].map(([, returnType, name, parameters]) => {
    const types = parameters.split(',').filter(Boolean).map(convertJavaType);
    return `${name}(${types.join(', ')}): ${convertJavaType(returnType)}`;
  });
}

function listKotlinSignatures(kotlin: string): string[] {
  const matches = kotlin.matchAll(/override fun (\w+)\(([^)]*)\)(?:: (\S+))?/g);
  return [...matches].map(([, name, parameters, returnType = 'Unit']) => {
    const types = listCaptures(parameters, /: ([\w?]+)/g);
    return `${name}(${types.join(', ')}): ${returnType}`;
  });
}

function checkKotlinModule(
  moduleName: string,
  schema: SchemaType,
  kotlinPaths: string[],
): string[] {
  const [java] = allGenerators
    .generateModuleJavaSpec('Specs', schema, 'app.rallycall.specs', false)
    .values();
  const filePath = findSource(kotlinPaths, RegExp(`\\b${moduleName}Spec\\(`));
  const kotlin = readText(filePath);
  const emitterPattern = /\b(emitOn\w+)\(/g;
  const packageName = path.parse(
    findSource(kotlinPaths, RegExp(`\\b${moduleName}Spec\\.NAME`)),
  ).name;
  const applicationPath = findSource(kotlinPaths, /class MainApplication/);
  return [
    ...listMissing(listKotlinSignatures(kotlin), listJavaSignatures(java)).map(
      signature => `${filePath} lacks ${signature}`,
    ),
    ...compareLists(
      filePath,
      listCaptures(kotlin, emitterPattern),
      listCaptures(java, emitterPattern),
    ),
    ...(readText(applicationPath).includes(`${packageName}()`)
      ? []
      : [`${applicationPath} does not register ${packageName}`]),
  ];
}

/** Instance methods without whitespace or parameter names: `(void)isConfigured:(Block)reject:(Block)`. */
function listObjectiveCSignatures(source: string): string[] {
  return listCaptures(source, /^- (\([^;{]+)/gm).map(declaration =>
    declaration.replace(/(:\s*\([^)]+\))\w+/g, '$1').replace(/\s/g, ''),
  );
}

function checkObjectiveCModules(): string[] {
  const {name, ios}: CodegenConfiguration = JSON.parse(
    readText('package.json'),
  ).codegenConfig;
  const specs = parseSpecs(['src/services']);
  return Object.entries(ios.modulesProvider).flatMap(
    ([moduleName, className]) => {
      const schema = specs.get(moduleName);
      if (!schema) {
        return `modulesProvider names ${moduleName}, which has no spec`;
      }
      const header = allGenerators
        .generateModuleObjCpp(name, schema, undefined, false)
        .get(`${name}.h`);
      const [protocol] = listCaptures(header ?? '', /@protocol([^]+?)@end/g);
      const filePath = findSource(
        listFiles(['ios'], /\.mm$/),
        RegExp(`@implementation ${className}\\b[^]+${moduleName}SpecJSI`),
      );
      return listMissing(
        listObjectiveCSignatures(readText(filePath)),
        listObjectiveCSignatures(protocol),
      ).map(signature => `${filePath} lacks ${signature}`);
    },
  );
}

export function checkCodegen(): string[] {
  const kotlinProblems = ANDROID_APPS.flatMap(app => {
    const specs = parseSpecs(app.specDirectories);
    const kotlinPaths = listFiles(app.sourceDirectories, /\.kt$/);
    return [
      ...compareLists(
        app.specDirectories[0],
        [...specs.keys()],
        app.moduleNames,
      ),
      ...[...specs].flatMap(([moduleName, schema]) =>
        checkKotlinModule(moduleName, schema, kotlinPaths),
      ),
    ];
  });
  return [...kotlinProblems, ...checkObjectiveCModules()];
}
