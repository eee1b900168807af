/** Compares the class names in the source with the rules that NativeWind compiled for a phone. */
import {runInNewContext} from 'node:vm';
import ts from 'typescript';

/** `className`, `contentContainerClassName`, `ROW_CLASS`, `darkClass`, `TONE_CLASSES`. */
const CLASS_IDENTIFIER = /class(es|name)?$/i;
const COMPILED_STYLES = /\.injectData\)\((\{"\$compiled".*\})\);?$/m;

type CompiledRule = {warnings?: {property: string}[]};

function isClassDeclaration(node: ts.Node): boolean {
  return (
    (ts.isJsxAttribute(node) ||
      ts.isVariableDeclaration(node) ||
      ts.isPropertyAssignment(node)) &&
    CLASS_IDENTIFIER.test(node.name.getText())
  );
}

function isComparison(node: ts.Node): boolean {
  return (
    ts.isBinaryExpression(node) && /^[!=]==$/.test(node.operatorToken.getText())
  );
}

/** The words of each string in a prop, variable or property whose name matches `CLASS_IDENTIFIER`. */
export function listClassNames(sourceText: string): string[] {
  const classNames: string[] = [];
  function visitNode(node: ts.Node, isInDeclaration: boolean): void {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      classNames.push(...(isInDeclaration ? node.text.split(/\s+/) : []));
    } else if (ts.isPropertyAssignment(node)) {
      // A quoted key, such as '2xl', is not a class name.
      visitNode(node.initializer, isInDeclaration || isClassDeclaration(node));
    } else if (!isComparison(node)) {
      node.forEachChild(child =>
        visitNode(child, isInDeclaration || isClassDeclaration(node)),
      );
    }
  }
  visitNode(
    ts.createSourceFile('source.tsx', sourceText, ts.ScriptTarget.Latest, true),
    false,
  );
  return classNames.filter(className => className !== '');
}

/** The classes that a phone applies in full. It is empty for a bundle without styles. */
export function listSupportedClassNames(bundleText: string): string[] {
  const literal = COMPILED_STYLES.exec(bundleText)?.[1] ?? '{}';
  const {rules = {}}: {rules?: Record<string, CompiledRule>} = runInNewContext(
    `(${literal})`,
  );
  // A property with a vendor prefix accompanies a standard one.
  return Object.keys(rules).filter(className =>
    (rules[className].warnings ?? []).every(({property}) =>
      property.startsWith('-'),
    ),
  );
}
