import {isDeepStrictEqual} from 'node:util';
import {readFileSync as readPlistFile} from 'simple-plist';

import {fontFamilies} from 'theme/tokens';

import {resolvePath} from './files';

/** A regular expression must match a string, an array must be a subset, and any other value must be equal. */
type Requirements = Record<string, unknown>;

const SENTENCE = /^\S.+\.$/;
const ICLOUD_CONTAINERS = ['iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)'];

const COMMON_INFO: Requirements = {
  CFBundleLocalizations: ['en', 'es'],
  CFBundleShortVersionString: '$(MARKETING_VERSION)',
  CFBundleVersion: '$(CURRENT_PROJECT_VERSION)',
  NSHealthShareUsageDescription: SENTENCE,
  NSHealthUpdateUsageDescription: SENTENCE,
};

const REQUIREMENTS: Record<string, Requirements> = {
  'ios/Rallycall/Info.plist': {
    ...COMMON_INFO,
    CFBundleURLTypes: [
      {
        CFBundleTypeRole: 'Viewer',
        CFBundleURLName: '$(PRODUCT_BUNDLE_IDENTIFIER)',
        CFBundleURLSchemes: ['rallycall'],
      },
    ],
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    },
    // App Store validation requires it, because react-native-image-picker links the camera API.
    NSCameraUsageDescription: SENTENCE,
    NSLocalNetworkUsageDescription: SENTENCE,
    NSLocationWhenInUseUsageDescription: SENTENCE,
    NSPhotoLibraryAddUsageDescription: SENTENCE,
    NSPhotoLibraryUsageDescription: SENTENCE,
    UIAppFonts: Object.values(fontFamilies).map(family => `${family}.ttf`),
    UISupportedInterfaceOrientations: [
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ],
    UIUserInterfaceStyle: 'Dark',
    UIViewControllerBasedStatusBarAppearance: false,
  },
  'ios/Rallycall/Rallycall.entitlements': {
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    'com.apple.developer.game-center': true,
    'com.apple.developer.healthkit': true,
    'com.apple.developer.icloud-container-identifiers': ICLOUD_CONTAINERS,
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': ICLOUD_CONTAINERS,
  },
  'ios/Rallycall/PrivacyInfo.xcprivacy': {NSPrivacyTracking: false},
  'ios/RallycallWatch/Info.plist': {
    ...COMMON_INFO,
    NSMotionUsageDescription: SENTENCE,
    WKApplication: true,
    WKBackgroundModes: ['workout-processing'],
    WKCompanionAppBundleIdentifier: 'app.rallycall',
  },
  'ios/RallycallWatch/RallycallWatch.entitlements': {
    'com.apple.developer.healthkit': true,
  },
  'ios/RallycallWatch/PrivacyInfo.xcprivacy': {NSPrivacyTracking: false},
};

export function readPropertyList(filePath: string): Record<string, unknown> {
  return readPlistFile(resolvePath(filePath));
}

function meetsRequirement(value: unknown, required: unknown): boolean {
  if (required instanceof RegExp) {
    return typeof value === 'string' && required.test(value);
  }
  if (Array.isArray(required) && Array.isArray(value)) {
    return required.every(requiredItem =>
      value.some(item => isDeepStrictEqual(item, requiredItem)),
    );
  }
  return isDeepStrictEqual(value, required);
}

export function checkPropertyLists(): string[] {
  return Object.entries(REQUIREMENTS).flatMap(([filePath, requirements]) => {
    const values = readPropertyList(filePath);
    return Object.entries(requirements)
      .filter(([key, required]) => !meetsRequirement(values[key], required))
      .map(([key, required]) => {
        const expected =
          required instanceof RegExp ? required : JSON.stringify(required);
        return `${filePath}: ${key} is ${JSON.stringify(
          values[key],
        )}, expected ${expected}`;
      });
  });
}
