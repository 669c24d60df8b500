import { randomUUID } from 'node:crypto';
import {
  getNextUpdatedAt,
  isLive,
  type Connection,
  type ConnectionRun,
  type Entry,
  type Metric,
  type Provider,
  type TableName,
  type TableRow,
} from '@rangeline/core';
import {
  submitConsent,
  type ConsentChoices,
} from '../../../../../dev/providers/submitConsent';
import { buildDashboard, buildMetric } from '../../../../../test/builders';
import type {
  TestServer,
  TestUser,
} from '../../../../../test/server/testServer';
import { runImport } from '../../imports/runImport';

/** Does over HTTP what the app does, for one account and one provider. */
export class ConnectionClient {
  readonly dashboard = buildDashboard();

  constructor(
    private readonly server: TestServer,
    readonly user: TestUser,
    private readonly providerId: string,
  ) {}

  async startAuthorization(): Promise<string> {
    const { body } = await this.user.post(
      `/connections/${this.providerId}/start`,
    );
    return body.authorizationUrl;
  }

  /** Returns the callback URL. */
  async submitConsent(choices?: ConsentChoices) {
    return submitConsent(await this.startAuthorization(), choices);
  }

  completeAuthorization(callbackUrl: string) {
    return this.user.post(`/connections/${this.providerId}/complete`, {
      callbackUrl,
    });
  }

  async connectProvider(choices?: ConsentChoices) {
    return this.completeAuthorization(await this.submitConsent(choices));
  }

  async disconnectProvider() {
    const { id } = await this.getConnection();
    return this.user.delete(`/connections/${id}`);
  }

  async getConnection(): Promise<Connection> {
    const { body } = await this.user.get('/connections');
    return body.providers.find(({ id }: Provider) => id === this.providerId)
      .connection;
  }

  /** By default, links the `weight` stream in its own unit, with one window of history. */
  async linkMetric(overrides: Partial<Metric> = {}) {
    const metric = buildMetric({
      id: randomUUID(),
      dashboardId: this.dashboard.id,
      source: 'external',
      sourceRef: `${this.providerId}:weight`,
      unit: 'lb',
      importStartDate: '2026-06-01',
      ...overrides,
    });
    await this.user.post('/sync/push', {
      dashboards: [this.dashboard],
      metrics: [metric],
    });
    return metric;
  }

  pushUpdate<Table extends TableName>(
    table: Table,
    row: TableRow<Table>,
    changes: Partial<TableRow<Table>>,
  ) {
    const updatedAt = getNextUpdatedAt(
      row.updatedAt,
      this.server.clock.getCurrentTime(),
    );
    return this.user.post('/sync/push', {
      [table]: [{ ...row, ...changes, updatedAt }],
    });
  }

  async requestSync() {
    const { id } = await this.getConnection();
    return this.user.post(`/connections/${id}/sync`);
  }

  /** Does what a worker does with a job, so nothing unless the connection is due. */
  async runJob(
    dependencies = this.server.dependencies,
    stopSignal?: AbortSignal,
  ) {
    const { id } = await this.getConnection();
    await runImport(dependencies, id, stopSignal);
  }

  /** "Sync now", and the run that follows. */
  async runSync() {
    await this.requestSync();
    await this.runJob();
  }

  async listRuns(): Promise<ConnectionRun[]> {
    const { id } = await this.getConnection();
    const { body } = await this.user.get(`/connections/${id}/runs`);
    return body.runs;
  }

  /** Includes tombstones. */
  async pullEntries(): Promise<Entry[]> {
    const { body } = await this.user.get('/sync/pull');
    return body.entries;
  }

  /** The values of the live entries, in ascending order. */
  async pullValues() {
    const entries = await this.pullEntries();
    return entries
      .filter(isLive)
      .map(({ value }) => value)
      .sort((left, right) => left - right);
  }
}
