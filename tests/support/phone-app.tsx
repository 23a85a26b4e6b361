import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { sqliteStorage } from '@/device/storage/sqlite-storage';

import { live } from './household';
import { scratchPath } from './scratch';
import { sqliteFile } from '../../tools/sqlite-file';

/** Starts the whole app at noon on 6 January 2027, on a stored household or, with null, as a new install. */
export async function launch(household = {}, initialUrl = '/') {
  if (household)
    await (await live(household, sqliteStorage(sqliteFile(scratchPath('planner.db'))))).store.close();
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  renderRouter('src/app', { initialUrl });
}

export const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
