import {
  ANDROID_DIRECTORY,
  findCaptures,
  listPaths,
  readText,
} from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

/** Returns `type/name` for each match, whose two groups are the type and the name. */
function findResources(text, pattern) {
  return Array.from(
    text.matchAll(pattern),
    ([, type, name]) => `${type}/${name}`,
  );
}

function readFiles(pattern) {
  return listPaths([ANDROID_DIRECTORY], pattern).map(readText).join('\n');
}

const xmlSource = readFiles(/\.xml$/);
const resourcePaths = listPaths([RESOURCE_DIRECTORY], /\.xml$/).join('\n');

const definedResources = [
  ...findResources(
    resourcePaths,
    /res\/(drawable|layout|mipmap|xml)[^/]*\/(\w+)/g,
  ),
  ...findResources(xmlSource, /<(bool|color|string|style) name="(\w+)"/g),
  ...findResources(xmlSource, /@\+(id)\/(\w+)/g),
];

const referencedResources = [
  ...findResources(xmlSource, /@(\w+)\/(\w+)/g),
  ...findResources(readFiles(/\.kt$/), /\bR\.(\w+)\.(\w+)/g),
];

it('defines each resource that is referenced', () => {
  const missingResources = referencedResources
    // AppCompat defines these.
    .filter(resource => !resource.includes('/abc_'))
    .filter(resource => !definedResources.includes(resource));

  expect(missingResources).toEqual([]);
});

it('references each resource but the icon that Notifee loads by name', () => {
  const unusedResources = definedResources.filter(
    resource => !referencedResources.includes(resource),
  );

  expect(unusedResources).toEqual(['drawable/ic_notification']);
});

it('has the same strings in German and English', () => {
  const [germanNames, englishNames] = ['values-de', 'values'].map(directory =>
    findCaptures(
      readText(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`),
      /<string name="(\w+)">/g,
    ),
  );

  expect(germanNames).toEqual(englishNames);
});

it.each(
  findCaptures(
    readText(`${ANDROID_DIRECTORY}/AndroidManifest.xml`),
    /<(?:application|activity|receiver)\s+android:name="(.+)"/g,
  ),
)("declares the manifest's class %s", relativeName => {
  const classNames = listPaths([ANDROID_DIRECTORY], /\.kt$/)
    .map(readText)
    .flatMap(source => {
      const [packageName] = findCaptures(source, /^package (.+)/g);
      return findCaptures(source, /^class (\w+)/gm).map(
        name => `${packageName}.${name}`,
      );
    });

  expect(classNames).toContain(`app.rangeline${relativeName}`);
});
