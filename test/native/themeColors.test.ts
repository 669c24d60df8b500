import { basename } from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORIES,
  listPaths,
  readText,
} from './projectFiles';

it.each(listPaths(IOS_DIRECTORIES, /\.colorset$/))(
  "%s has the theme's light and dark color",
  path => {
    const role = basename(path, '.colorset').replace(/^./, letter =>
      letter.toLowerCase(),
    );
    const { colors } = JSON.parse(readText(`${path}/Contents.json`));

    const hexColors = colors
      .map(({ color }) => color.components)
      .map(({ red, green, blue }) =>
        `#${red}${green}${blue}`.replaceAll('0x', ''),
      );

    expect(hexColors).toEqual([LIGHT_COLORS[role], DARK_COLORS[role]]);
  },
);

it.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])(
  "Android's %s/colors.xml has the theme's colors",
  (directory, themeColors) => {
    const xml = readText(`${ANDROID_DIRECTORY}/res/${directory}/colors.xml`);

    const colorEntries = Array.from(
      xml.matchAll(/name="(\w+)">(#\w+)/g),
      ([, name, hexColor]) => [
        name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
        hexColor,
      ],
    );

    expect(themeColors).toMatchObject(Object.fromEntries(colorEntries));
  },
);
