import { Module } from '@nestjs/common';
import { PaymentGateway } from './payment-gateway.js';
import { PurchasesRepository } from './purchases.repository.js';

@Module({
  providers: [PaymentGateway, PurchasesRepository],
  exports: [PaymentGateway, PurchasesRepository],
})
export class PurchasesModule {}
