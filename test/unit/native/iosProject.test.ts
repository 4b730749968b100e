import { readdirSync } from 'node:fs';
import { name as appName } from '../../../app.json';
import { LOCALES } from '../../../domain';
import {
  findCaptures,
  readProjectFile,
  resolveProjectPath,
} from './support/projectFiles';

const infoPlist = readProjectFile('ios/Countersign/Info.plist');
const xcodeProject = readProjectFile(
  'ios/Countersign.xcodeproj/project.pbxproj'
);

function listFileNames(directory, extension) {
  return readdirSync(resolveProjectPath(directory)).filter((name) =>
    name.endsWith(extension)
  );
}

function getPlistStrings(key) {
  const [arrayXml] = findCaptures(
    infoPlist,
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs')
  );
  return findCaptures(arrayXml, /<string>(.+?)<\/string>/g);
}

function getBuildPhaseFiles(phaseName) {
  return findCaptures(
    xcodeProject,
    new RegExp(`(\\S+) in ${phaseName} \\*/,`, 'g')
  ).sort();
}

const fontFileNames = listFileNames('assets/fonts', '.ttf');

test('requests no protected resource other than Face ID', () => {
  expect(findCaptures(infoPlist, /NS(\w+)UsageDescription/g)).toEqual([
    'FaceID',
  ]);
});

test('registers the countersign link scheme', () => {
  expect(getPlistStrings('CFBundleURLSchemes')).toEqual(['countersign']);
});

test('registers every font', () => {
  expect(getPlistStrings('UIAppFonts')).toEqual(fontFileNames);
});

test.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
  'copies %s into the app',
  (fileName) => {
    expect(getBuildPhaseFiles('Resources')).toContain(fileName);
  }
);

test('compiles every Swift file', () => {
  expect(getBuildPhaseFiles('Sources')).toEqual(
    listFileNames('ios/Countersign', '.swift')
  );
});

test('mounts the component that the entry points register', () => {
  expect(readProjectFile('ios/Countersign/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`
  );
});

test('only debug builds load the development entry', () => {
  expect(readProjectFile('ios/Countersign/ReactNativeDelegate.swift')).toMatch(
    /#if DEBUG\n.*"dev\/native\/index".*\n#else\n.*"jsbundle".*\n#endif/
  );
});

test('declares every language of the app', () => {
  expect(getPlistStrings('CFBundleLocalizations')).toEqual([...LOCALES].sort());
});

test('has a distinct Face ID usage description for each language', () => {
  const descriptions = LOCALES.flatMap((locale) =>
    findCaptures(
      readProjectFile(`ios/Countersign/${locale}.lproj/InfoPlist.strings`),
      /"NSFaceIDUsageDescription" = "(.+)";/g
    )
  );
  expect(new Set(descriptions).size).toBe(LOCALES.length);
});
