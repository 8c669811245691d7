import { expect } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

import type { Device } from './Device.ts';

/** The rows of the topmost screen or sheet. */
export function getAnimalRows({ page }: Device) {
  return page
    .getByTestId('animal-row')
    .and(page.getByRole('button').or(page.getByRole('checkbox')));
}

/** Compares in screen order, which differs from DOM order once the list has recycled a row. */
export async function expectAnimalRows(device: Device, expectedTexts: RegExp[]) {
  await expect
    .poll(() =>
      getAnimalRows(device).evaluateAll((rows) =>
        rows
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((row) => row.textContent),
      ),
    )
    .toEqual(expectedTexts.map((text) => expect.stringMatching(text)));
}

/** A metric tile or a row of facts. */
export function getValue({ page }: Device, label: string) {
  return page.getByRole('group', { name: new RegExp(`^${escapeRegExp(label)}`) });
}

export async function searchHerd({ page }: Device, text: string) {
  await page.getByRole('searchbox', { name: 'Brinco, chip ou nome' }).fill(text);
}

export async function openAnimal(device: Device, tag: string) {
  await device.tap(`Brinco ${tag} `);
}

/** Fills the required fields of the open animal form. */
export async function fillSteer(device: Device, tag: string) {
  await device.fill('Brinco', tag);
  await device.choose('Macho');
  await device.choose('Boi');
}

/** Starts on the animal detail. */
export async function weighAnimal(device: Device, weightText: string) {
  await device.tap('Pesar');
  await device.fill('Peso', weightText);
  await device.tap('Salvar pesagem');
}
