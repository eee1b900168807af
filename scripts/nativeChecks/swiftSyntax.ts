import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

import {listFiles, readText} from './files';
import {listCaptures} from './lists';

/** The parser marks text that it skips as ERROR, and inserts an empty node for a missing token. */
function listErrorNodes(node: SgNode): SgNode[] {
  const {start, end} = node.range();
  return node.kind() === 'ERROR' || start.index === end.index
    ? [node]
    : node.children().flatMap(listErrorNodes);
}

function checkSyntax(filePath: string): string[] {
  return listErrorNodes(parse('swift', readText(filePath)).root()).map(
    node => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

/** Any other module would keep `swift test` from running on Linux. */
function checkPackageImports(filePath: string): string[] {
  return listCaptures(readText(filePath), /^import (\w+)/gm)
    .filter(moduleName => moduleName !== 'Foundation')
    .map(moduleName => `${filePath} imports ${moduleName}`);
}

export function checkSwiftSyntax(): string[] {
  registerDynamicLanguage({swift});
  return [
    ...listFiles(['ios'], /\.swift$/).flatMap(checkSyntax),
    ...listFiles(['ios/WatchCore/Sources'], /\.swift$/).flatMap(
      checkPackageImports,
    ),
  ];
}
