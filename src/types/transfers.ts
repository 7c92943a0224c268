import type { Schemas } from './api';

export type Transfer = Schemas['Transfer'];
export type TransferList = Schemas['TransferList'];
export type TransferRequest = Schemas['TransferRequest'];
