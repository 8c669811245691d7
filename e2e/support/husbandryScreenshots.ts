import type { Device } from './Device.ts';
import { openReport } from './reports.ts';

export async function saveSectionScreenshots(device: Device, name: string, text: string) {
  await device.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await device.saveScreenshots(name);
}

export async function saveReportScreenshots(
  device: Device,
  name: string,
  title: string,
  chartTitle: string,
) {
  await openReport(device, title);
  await device.getText(chartTitle).first().waitFor();
  await device.saveScreenshots(name);
  await device.page.mouse.move(180, 400);
  await device.page.mouse.wheel(0, 600);
  await device.saveScreenshots(`${name}-end`);
  await device.tap('Voltar');
}
