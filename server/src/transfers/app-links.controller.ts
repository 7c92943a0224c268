import { Controller, Get, Header } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { Access } from '../auth/access.decorator.js';
import { type Environment, InjectEnvironment } from '../config/environment.js';
import { NotFoundProblem } from '../http/problem.js';
import { getLinkPath } from './transfers.mapper.js';

const CACHE_CONTROL = 'public, max-age=3600';

/** The files that let iOS and Android open a transfer link in the app. */
@Controller('.well-known')
@ApiExcludeController()
export class AppLinksController {
  constructor(@InjectEnvironment() private readonly environment: Environment) {}

  @Get('apple-app-site-association')
  @Access('public')
  @Header('Cache-Control', CACHE_CONTROL)
  getAppleAssociation(): object {
    const { IOS_APP_ID: appId } = this.environment;
    if (!appId) throw new NotFoundProblem('Setting IOS_APP_ID');
    const components = [{ '/': getLinkPath({ id: '*' }) }];
    return { applinks: { details: [{ appIDs: [appId], components }] } };
  }

  @Get('assetlinks.json')
  @Access('public')
  @Header('Cache-Control', CACHE_CONTROL)
  getAndroidAssetLinks(): object[] {
    const { ANDROID_PACKAGE_NAME: packageName, ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints } =
      this.environment;
    if (!packageName || !fingerprints) {
      throw new NotFoundProblem('Setting ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS');
    }
    const target = {
      namespace: 'android_app',
      package_name: packageName,
      sha256_cert_fingerprints: fingerprints.split(',').map((fingerprint) => fingerprint.trim()),
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
