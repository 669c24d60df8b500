import { createSnapshotBuilder } from '../../src/widgets/snapshotBuilder';
import { buildDailyEntries } from '../builders';
import { createTrackerFixture } from '../fixtures/createTrackerFixture';
import { ANDROID_DIRECTORY, findCaptures, readText } from './projectFiles';

const swiftSource = readText('ios/RangelineWidgets/WidgetSnapshot.swift');
const kotlinSource = readText(
  `${ANDROID_DIRECTORY}/java/app/rangeline/widgets/WidgetSnapshot.kt`,
);

function buildSnapshot() {
  const services = createTrackerFixture({
    entries: buildDailyEntries(Array(14).fill(74)),
  });
  return createSnapshotBuilder(services).buildSnapshot();
}

function findTypeBody(source, typeName) {
  const [body] = findCaptures(
    source,
    new RegExp(`^(?:struct|class) ${typeName}\\b(.*?)^}`, 'gms'),
  );
  return body;
}

const snapshot = buildSnapshot();
const [metric] = snapshot.metrics;

describe.each([
  ['WidgetSnapshot', snapshot],
  ['WidgetMetric', metric],
  ['WidgetSparkline', metric.sparkline],
  ['WidgetPoint', metric.sparkline.points[0]],
  ['WidgetDay', metric.days[0]],
  ['WidgetTrend', metric.days[0].trend],
])('%s', (typeName, value) => {
  const writtenFields = Object.keys(value).sort();

  it('has the same fields in Swift as TypeScript writes', () => {
    const fields = findCaptures(
      findTypeBody(swiftSource, typeName),
      /let (\w+):/g,
    );

    expect(fields.sort()).toEqual(writtenFields);
  });

  it('has the same fields in Kotlin as TypeScript writes', () => {
    const fields = findCaptures(
      findTypeBody(kotlinSource, typeName),
      /json\.\w+\("(\w+)"\)/g,
    );

    expect(fields.sort()).toEqual(writtenFields);
  });
});
