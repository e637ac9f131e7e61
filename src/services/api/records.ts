import type { HttpClient } from './client';

/** The read, create, update and delete routes, which have one shape for every kind of record. */
export class RecordEndpoint<Read, Body> {
  /** `parentPath` is the record under which new records are created, such as a campaign. */
  constructor(
    readonly collectionPath: string,
    private readonly parentPath = '',
  ) {}

  async getRecord(http: HttpClient, id: string): Promise<Read> {
    return (await http.get(`${this.collectionPath}/${id}`)).data;
  }

  async createRecord(http: HttpClient, body: Body): Promise<Read> {
    return (await http.post(this.parentPath + this.collectionPath, body)).data;
  }

  async updateRecord(http: HttpClient, id: string, changes: Partial<Body>): Promise<Read> {
    return (await http.patch(`${this.collectionPath}/${id}`, changes)).data;
  }

  async deleteRecord(http: HttpClient, id: string): Promise<void> {
    await http.delete(`${this.collectionPath}/${id}`);
  }
}
