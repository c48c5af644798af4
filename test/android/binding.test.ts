import ts from 'typescript';

import moduleConfig from '../../modules/keyboard/expo-module.config.json';
import { readAdapterClass, readProjectFile } from './projectFiles';

// Both sides are reduced to lines such as "async deleteClip(clipId: string)", "event onMacroStep", "prop label: string".

const TYPESCRIPT_TYPE_BY_KOTLIN_TYPE = { Boolean: 'boolean', Int: 'number', String: 'string' };

function convertKotlinParameters(parameterList = '') {
  return [...parameterList.matchAll(/(\w+): (\w+)/g)]
    .filter(([, name]) => name !== 'view' && name !== 'promise')
    .map(([, name, type]) => ({ name, type: TYPESCRIPT_TYPE_BY_KOTLIN_TYPE[type] }));
}

function listKotlinMembers(definition) {
  const declarations = definition.matchAll(/\b(AsyncFunction|Function|Prop)\("(\w+)"\) \{(?: ([\w:, ]+) ->)?/g);
  const members = [...declarations].map(([, kind, name, parameterList]) => {
    const parameters = convertKotlinParameters(parameterList);
    if (kind === 'Prop') return `prop ${name}: ${parameters[0].type}`;
    return formatFunction(name, parameters, kind === 'AsyncFunction');
  });
  const eventNames = /\bEvents\(([^)]*)\)/.exec(definition)?.[1].match(/\w+/g) ?? [];
  return [...members, ...eventNames.map((name) => `event ${name}`)];
}

/** The members of each module under its name, and of each view under "Module.View". */
function readKotlinDefinitions() {
  const entries = moduleConfig.android.modules.flatMap((className) => {
    const [, moduleName, moduleDefinition] = /\bName\("(\w+)"\)(.*)/s.exec(readAdapterClass(className));
    const [ownDefinition, ...viewDefinitions] = moduleDefinition.split(/\bName\("/);
    return [
      [moduleName, listKotlinMembers(ownDefinition).sort()],
      ...viewDefinitions.map((view) => [`${moduleName}.${/\w+/.exec(view)[0]}`, listKotlinMembers(view).sort()]),
    ];
  });
  return Object.fromEntries(entries.filter(([, members]) => members.length > 0));
}

const statements = ['modules/keyboard/index.ts', 'src/services/CompanionApi.ts', 'src/services/NativeViews.ts'].flatMap(
  (filePath) => ts.createSourceFile(filePath, readProjectFile(filePath), ts.ScriptTarget.Latest, true).statements,
);

function findDeclaration(typeNode) {
  return statements.find((statement) => statement.name?.text === typeNode.getText());
}

/** A union of string literals crosses the bridge as a string. */
function getPrimitiveType(typeNode) {
  const unionMembers = findDeclaration(typeNode)?.type.types;
  return unionMembers?.every((member) => ts.isStringLiteral(member.literal)) ? 'string' : typeNode.getText();
}

function listTypeScriptMembers(interfaceType) {
  return findDeclaration(interfaceType).members.flatMap((member) => {
    const name = member.name.text;
    if (name === 'style') return [];
    if (name === 'ref') return listTypeScriptMembers(member.type.typeArguments[0]);
    if (name === 'addListener') return `event ${member.parameters[0].type.literal.text}`;
    if (member.type.getText().startsWith('ViewEventHandler')) return `event ${name}`;
    if (ts.isPropertySignature(member)) return `prop ${name}: ${getPrimitiveType(member.type)}`;
    const parameters = member.parameters.map((node) => ({ name: node.name.text, type: getPrimitiveType(node.type) }));
    return formatFunction(name, parameters, member.type.getText().startsWith('Promise'));
  });
}

function readTypeScriptDefinitions() {
  const bindings = statements
    .filter(ts.isVariableStatement)
    .flatMap((statement) => statement.declarationList.declarations)
    .filter(({ initializer }) => initializer.getText().startsWith('requireNative'));
  return Object.fromEntries(
    bindings.map(({ initializer, type }) => [
      initializer.arguments.map((argument) => argument.text).join('.'),
      listTypeScriptMembers(type.typeArguments?.[0] ?? type).sort(),
    ]),
  );
}

function formatFunction(name, parameters, isAsync) {
  const parameterList = parameters.map((parameter) => `${parameter.name}: ${parameter.type}`).join(', ');
  return `${isAsync ? 'async' : 'sync'} ${name}(${parameterList})`;
}

it('declares the same functions, parameters, events and view props in TypeScript and Kotlin', () => {
  expect(readTypeScriptDefinitions()).toEqual(readKotlinDefinitions());
});

it('finds each kind of member in the Kotlin sources', () => {
  expect(Object.values(readKotlinDefinitions()).flat()).toEqual(
    expect.arrayContaining([
      'async setClipPinned(clipId: string, isPinned: boolean)',
      'sync hasVibrator()',
      'event onStoreChange',
      'prop inputType: number',
      'async playMacro(stepsJson: string)',
    ]),
  );
});
