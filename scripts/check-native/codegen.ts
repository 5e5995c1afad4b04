import path from 'node:path';

import { codegenConfig } from '../../package.json';
import {
  findFiles,
  readSourceFile,
  runReactNativeCli,
  type SourceFile,
} from './project';

// Unlike Gradle, the CLI ignores `javaPackageName` and uses the default package.
const JAVA_SPEC_DIRECTORY =
  'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs';
const IOS_SPEC_DIRECTORY = 'build/generated/ios/ReactCodegen';
const KOTLIN_SOURCE_DIRECTORY = 'android/app/src/main/java/app/rollwave';

const KOTLIN_PRIMITIVES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

function toKotlinType(javaType = ''): string {
  return KOTLIN_PRIMITIVES[javaType] ?? javaType;
}

/** The Kotlin override for each abstract method of a generated Java spec. */
export function getKotlinSignatures(javaSpec: string): string[] {
  const methods = javaSpec.matchAll(/public abstract (\S+) (\w+)\((.*)\);/g);
  return Array.from(methods, ([, returnType, name, javaParameters = '']) => {
    const parameters = javaParameters.replace(
      /(\w+) (\w+)/g,
      (_match, type, parameterName) =>
        `${parameterName}: ${toKotlinType(type)}`,
    );
    const suffix =
      returnType === 'void' ? ' {' : `: ${toKotlinType(returnType)}`;
    return `override fun ${name}(${parameters})${suffix}`;
  });
}

/** The method declarations of one protocol in a generated Objective-C header. */
export function getObjcSignatures(
  header: string,
  protocolName: string,
): string[] {
  const protocolStart = header.indexOf(`@protocol ${protocolName} `);
  if (protocolStart === -1) {
    throw new Error(`The generated header has no protocol ${protocolName}`);
  }
  const protocolEnd = header.indexOf('@end', protocolStart);
  return header.slice(protocolStart, protocolEnd).match(/^- [^;]+/gm) ?? [];
}

/** Compares without whitespace, so that line wrapping does not matter. */
export function findMissingDeclarations(
  file: SourceFile,
  expectedDeclarations: string[],
): string[] {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  const content = removeWhitespace(file.content);
  return expectedDeclarations
    .filter(declaration => !content.includes(removeWhitespace(declaration)))
    .map(declaration => `${file.path} lacks: ${declaration}`);
}

/** `moduleName` is "Clock" for native/specs/NativeClock.ts. */
function findModuleErrors(moduleName: string, outputDirectory: string) {
  const readGeneratedFile = (...segments: string[]) =>
    readSourceFile(path.join(outputDirectory, ...segments));
  const specName = `Native${moduleName}Spec`;
  const javaSpec = readGeneratedFile(JAVA_SPEC_DIRECTORY, `${specName}.java`);
  const objcHeader = readGeneratedFile(
    IOS_SPEC_DIRECTORY,
    codegenConfig.name,
    `${codegenConfig.name}.h`,
  );

  return [
    ...findMissingDeclarations(
      readSourceFile(`${KOTLIN_SOURCE_DIRECTORY}/${moduleName}Module.kt`),
      [
        `import ${codegenConfig.android.javaPackageName}.${specName}`,
        ...getKotlinSignatures(javaSpec.content),
      ],
    ),
    ...findMissingDeclarations(
      readSourceFile(`${KOTLIN_SOURCE_DIRECTORY}/RollwavePackage.kt`),
      [`${specName}.NAME -> ${moduleName}Module(`],
    ),
    ...findMissingDeclarations(
      readSourceFile(`ios/Rollwave/Rollwave${moduleName}.mm`),
      [`${specName}JSI`, ...getObjcSignatures(objcHeader.content, specName)],
    ),
    ...findMissingDeclarations(
      readGeneratedFile(IOS_SPEC_DIRECTORY, 'RCTModuleProviders.mm'),
      [`@"Rollwave${moduleName}": @"Rollwave${moduleName}"`],
    ),
  ];
}

/** Runs codegen for the app and its libraries, then compares our modules with their specs. */
export async function checkCodegen(outputDirectory: string): Promise<string[]> {
  await runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  return findFiles(`${codegenConfig.jsSrcsDir}/Native*.ts`)
    .map(specPath => path.basename(specPath, '.ts').replace('Native', ''))
    .flatMap(moduleName => findModuleErrors(moduleName, outputDirectory));
}
