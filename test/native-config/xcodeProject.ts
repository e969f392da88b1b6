import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist, { type PlistObject } from '@expo/plist';

import { readPrebuildFile, resolvePrebuildPath } from './prebuildOutput';

const { rootObject } = XcodeProject.open(
  resolvePrebuildPath('ios/Turnline.xcodeproj/project.pbxproj'),
);

/** `relativePath` is relative to ios/, as in a build setting. */
export function readPlist(relativePath: string): PlistObject {
  return plist.parse(readPrebuildFile('ios', relativePath));
}

/** A target inherits each setting that it does not define from the project. */
function getReleaseBuildSettings(target: PBXNativeTarget): Record<string, unknown> {
  const [projectSettings, targetSettings] = [rootObject, target].map(
    (owner) =>
      owner.props.buildConfigurationList.props.buildConfigurations.find(
        ({ props }) => props.name === 'Release',
      )?.props.buildSettings,
  );
  return { ...projectSettings, ...targetSettings };
}

/** Reads the Release configuration of the target named `targetName`. */
export function readTarget(targetName: string) {
  const target = rootObject.props.targets.find(({ props }) => props.name === targetName);
  if (!target || !PBXNativeTarget.is(target)) {
    throw new Error(`The Xcode project has no native target named ${targetName}`);
  }
  const buildSettings = getReleaseBuildSettings(target);
  return {
    name: targetName,
    buildSettings,
    infoPlist: readPlist(String(buildSettings.INFOPLIST_FILE)),
    entitlements: readPlist(String(buildSettings.CODE_SIGN_ENTITLEMENTS)),
    embeddedProducts: target.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files)
      .map((file) => file.props.fileRef?.props.path),
  };
}
