import { parse } from '@bacons/xcode/json';
import { basename, join } from 'node:path';
import { findCaptures, listPaths, readPlist, readText } from './projectFiles';

const TARGET_NAMES = ['Rangeline', 'RangelineWidgets'];
const FONT_PATHS = listPaths(['assets/fonts'], /\.ttf$/);

const { objects } = parse(readText('ios/Rangeline.xcodeproj/project.pbxproj'));

function resolvePath(id) {
  const parentId = Object.keys(objects).find(key =>
    objects[key].children?.includes(id),
  );
  return join(parentId ? resolvePath(parentId) : 'ios', objects[id].path ?? '');
}

function listPhasePaths(targetName, phaseType) {
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName,
  );
  const phase = target.buildPhases
    .map(id => objects[id])
    .find(({ isa }) => isa === phaseType);
  const referenceIds = phase.files.map(id => objects[id].fileRef);
  // A localized resource is a group with one file for each language.
  return referenceIds
    .flatMap(id => objects[id].children ?? id)
    .map(resolvePath)
    .sort();
}

describe.each(TARGET_NAMES)('target %s', targetName => {
  const directory = `ios/${targetName}`;

  it('compiles exactly its own and the shared sources', () => {
    expect(listPhasePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listPaths([directory, 'ios/Shared'], /\.(swift|mm)$/),
    );
  });

  it('bundles exactly its own resources and the fonts', () => {
    expect(listPhasePaths(targetName, 'PBXResourcesBuildPhase')).toEqual([
      ...FONT_PATHS,
      ...listPaths([directory], /\.(xcassets|xcprivacy|storyboard|strings)$/),
    ]);
  });

  it('registers the fonts', () => {
    expect(readPlist(`${directory}/Info.plist`).UIAppFonts).toEqual(
      expect.arrayContaining(FONT_PATHS.map(path => basename(path))),
    );
  });

  it('is entitled to the App Group of the snapshot file', () => {
    const entitlements = readPlist(`${directory}/${targetName}.entitlements`);
    const source = readText('ios/Shared/SnapshotFile.swift');

    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findCaptures(source, /appGroup = "(.+)"/g),
    );
  });

  it('has the same strings in German and English', () => {
    const [germanKeys, englishKeys] = listPaths([directory], /\.strings$/).map(
      path => findCaptures(readText(path), /^"(.+)" = ".+";$/gm),
    );

    expect(germanKeys).toEqual(englishKeys);
  });
});

it('embeds the widget extension in the app', () => {
  expect(listPhasePaths('Rangeline', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/RangelineWidgets.appex',
  ]);
});

it('registers the rangeline URL scheme', () => {
  const [urlType] = readPlist('ios/Rangeline/Info.plist').CFBundleURLTypes;

  expect(urlType.CFBundleURLSchemes).toEqual(['rangeline']);
});

it("lets view controllers style the status bar, as the stack's statusBarStyle requires", () => {
  expect(readPlist('ios/Rangeline/Info.plist')).toMatchObject({
    UIViewControllerBasedStatusBarAppearance: true,
  });
});

it('defines exactly the named colors that the widgets use', () => {
  const source = listPaths(['ios/RangelineWidgets'], /\.swift$/)
    .map(readText)
    .join('\n');
  const definedNames = listPaths(['ios/RangelineWidgets'], /\.colorset$/).map(
    path => basename(path, '.colorset'),
  );

  expect(new Set(findCaptures(source, /Color\("(\w+)"\)/g))).toEqual(
    new Set(definedNames),
  );
});
