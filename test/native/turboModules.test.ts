import { ANDROID_DIRECTORY, findCaptures, readText } from './projectFiles';

const { codegenConfig } = JSON.parse(readText('package.json'));

describe.each(['Billing', 'Widgets'])('%s module', name => {
  const spec = readText(`src/platform/specs/Native${name}.ts`);
  const methodNames = findCaptures(spec, /^ {2}(\w+)\(/gm);
  const iosSource = readText(`ios/Rangeline/${name}/${name}Module.mm`);
  const androidSource = readText(
    `${ANDROID_DIRECTORY}/java/app/rangeline/${name.toLowerCase()}/${name}Module.kt`,
  );

  it.each(methodNames)('implements %s on iOS', methodName => {
    expect(iosSource).toContain(`- (void)${methodName}:`);
  });

  it.each(methodNames)('implements %s on Android', methodName => {
    expect(androidSource).toContain(`override fun ${methodName}(`);
  });

  it('is registered on iOS under the name that its spec requests', () => {
    const [moduleName] = findCaptures(spec, /getEnforcing<Spec>\('(\w+)'\)/g);
    const className = codegenConfig.ios.modulesProvider[moduleName];

    expect(iosSource).toContain(`@implementation ${className}\n`);
  });
});
