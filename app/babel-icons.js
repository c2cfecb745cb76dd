// Metro bundles all of a module, and lucide's index holds every icon. This turns
// `import { Truck } from 'lucide-react-native'` into an import of that one icon's file.
const fs = require('node:fs');
const path = require('node:path');

const PACKAGE = 'lucide-react-native';

// The index is the only record of which file an alias such as `Home` lives in.
function readIconFiles() {
  const index = path.join(require.resolve(PACKAGE), `../../esm/${PACKAGE}.mjs`);
  const lines = fs.readFileSync(index, 'utf8').matchAll(/\{(.+)\} from '\.\/icons\/(.+)\.mjs'/g);
  return new Map(
    [...lines].flatMap(([, names, file]) => names.match(/(?<=as )\w+/g).map((name) => [name, file])),
  );
}

module.exports = ({ types }) => {
  const files = readIconFiles();
  return {
    visitor: {
      ImportDeclaration(declaration) {
        if (declaration.node.source.value !== PACKAGE) return;
        const imports = declaration.node.specifiers.map(({ imported, local }) => {
          const file = files.get(imported?.name);
          if (!file) throw declaration.buildCodeFrameError(`lucide has no icon named ${local.name}.`);
          return types.importDeclaration(
            [types.importDefaultSpecifier(local)],
            types.stringLiteral(`${PACKAGE}/icons/${file}`),
          );
        });
        declaration.replaceWithMultiple(imports);
      },
    },
  };
};
