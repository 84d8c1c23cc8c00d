import { expect } from '@playwright/test';
import { Database } from 'node-sqlite3-wasm';
import { performTouchGesture } from './gestures';
import { readPdf } from './pdf';
import { ScreenDriver } from './ScreenDriver';

/** Multi-step user flows. Each `form` parameter has the shape that `fillForm` accepts. */
export class AppDriver extends ScreenDriver {
  async submitWifiAddress(host, port) {
    await this.tapControl('Connect Device');
    await this.tapControl('Wi-Fi', 'tab');
    await this.fillForm({ fields: { Host: host, Port: String(port) } });
    await this.tapControl('Connect');
  }

  async connectWifi(port) {
    await this.submitWifiAddress('127.0.0.1', port);
    await this.expectHeading('Runtrue');
  }

  async connectBle(deviceName) {
    await this.tapControl('Connect Device');
    await this.getByTestId('nearby-device').filter({ hasText: deviceName }).click();
    await this.expectHeading('Runtrue');
  }

  async submitSessionSetup(form = {}, homeButton = 'New Session') {
    await this.tapControl(homeButton);
    await this.fillForm({ ...form, fields: { 'Session name': 'Drive end', ...form.fields } });
    await this.tapControl('Start');
  }

  async startRecording(form, homeButton) {
    await this.submitSessionSetup(form, homeButton);
    await this.expectHeading('Record');
    await this.tapControl('Start');
  }

  startDemoRecording(form) {
    return this.startRecording(form, 'Run Demo');
  }

  startTypedRecording(form = {}) {
    return this.startRecording({ ...form, switches: { 'Type the readings': true, ...form.switches } });
  }

  typeReadings(values) {
    return this.getControl('Reading', 'textbox').pressSequentially(values.map((value) => `${value}\n`).join(''));
  }

  async getSampleCount() {
    return Number(await this.getStatistic('count').textContent());
  }

  waitForSampleCount(minCount) {
    return expect.poll(() => this.getSampleCount()).toBeGreaterThanOrEqual(minCount);
  }

  async stopRecording() {
    await this.tapControl('Stop');
    await this.expectHeading('Session Review');
  }

  /** Starts on Home and ends on Session Review. */
  async recordTypedSession(values, form) {
    await this.startTypedRecording(form);
    await this.typeReadings(values);
    await this.stopRecording();
  }

  /** Returns the header line, and each row as an object keyed by column name. */
  async exportCsv() {
    const { bytes } = await this.downloadFile(this.getControl('Export CSV'));
    const [header, ...lines] = String(bytes).trimEnd().split('\r\n');
    const columns = header.split(',');
    const parseRow = (line) => Object.fromEntries(line.split(',').map((cell, index) => [columns[index], cell]));
    return { header, rows: lines.map(parseRow) };
  }

  /** Starts on Report Builder and ends on Report Preview. */
  async generateReport() {
    await this.tapControl('Generate');
    const file = await this.downloadFile(this.getControl('Email'));
    return { ...file, ...(await readPdf(file.bytes)) };
  }

  async createReport() {
    await this.tapControl('Create Report');
    return this.generateReport();
  }

  async saveReport() {
    await this.tapControl('Save');
    await this.tapControl('Done');
  }

  async queryExportedDatabase(sql) {
    const { path } = await this.downloadFile(this.getControl('Export Database'));
    const database = new Database(path);
    const rows = database.all(sql);
    database.close();
    return rows;
  }

  /** `imageKind` is 'Photo' or 'Logo'. */
  async chooseImage(imageKind, buffer) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(`Choose ${imageKind}`),
    ]);
    await fileChooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer });
    await expect(this.getControl(`Remove ${imageKind}`)).toBeVisible();
  }

  async signReport() {
    const getTouchPoints = (progress) => [[0.1 + 0.8 * progress, 0.5 + 0.3 * Math.sin(progress * 14) * (1 - progress)]];
    await this.tapControl('Sign');
    await performTouchGesture(this.getByTestId('signature-pad'), getTouchPoints, 40);
    await this.tapControl('Done');
  }
}
