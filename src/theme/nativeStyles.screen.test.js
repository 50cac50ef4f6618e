import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { loadNativeStyles } from '../../dev/testing/loadNativeStyles';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';
import { fontFamilies, palettes } from './tokens';

const SOURCE_DIRECTORY = join(__dirname, '..');
const CLASS_ATTRIBUTE = /[cC]lassName=(?:"([^"]*)"|\{`([^`]*)`\})/g;

const rules = loadNativeStyles();

function listWrittenClassNames() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map((name) => readFileSync(join(SOURCE_DIRECTORY, name), 'utf8'))
    .flatMap((source) => [...source.matchAll(CLASS_ATTRIBUTE)])
    .map(([, literal, template]) => literal ?? template.replace(/\$\{[^}]*\}/g, ' '))
    .flatMap((classList) => classList.match(/\S+/g) ?? []);
}

function hasNativeDeclaration(className) {
  return rules[className]?.n.some((rule) => rule.d?.length > 0);
}

test('every class name has a native style', () => {
  const classNames = listWrittenClassNames();

  expect(classNames).toContain('flex-row');
  expect(classNames.filter((className) => !hasNativeDeclaration(className))).toEqual([]);
});

test('a color class follows a change of theme', async () => {
  const app = await renderApp();
  const home = await screen.findByTestId('home-screen');
  expect(home).toHaveStyle({ backgroundColor: palettes.light.background });

  await act(async () => app.runtime.preferences.setState({ theme: 'dark' }));

  expect(home).toHaveStyle({ backgroundColor: palettes.dark.background });
});

test('an input inside a sheet has the font and color of the theme', async () => {
  await renderApp({ path: '/transactions/new' });

  await pressButton(/^Currency/);

  expect(screen.getByRole('searchbox')).toHaveStyle({
    color: palettes.light.text,
    fontFamily: fontFamilies.medium,
  });
});

test('a control dims while it is pressed', async () => {
  await renderApp();
  const tab = await screen.findByRole('tab', { name: 'Clients' });

  fireEvent(tab, 'pressIn');

  expect(tab).toHaveStyle({ opacity: expect.closeTo(0.6) });
});
