/*
 * The type checker sees only the phone's file behind an import, while the web build gets its twin.
 * This list fails to compile when a twin lacks something that the phone's file exports.
 */

type Twin<Phone, Web extends Phone> = Web;

export type Twins = [
  Twin<typeof import('./date-time-picker.tsx'), typeof import('./date-time-picker.web.tsx')>,
  Twin<typeof import('./haptics.ts'), typeof import('./haptics.web.ts')>,
  Twin<typeof import('./host.ts'), typeof import('./host.web.ts')>,
  Twin<typeof import('./location-permission.ts'), typeof import('./location-permission.web.ts')>,
  Twin<typeof import('./map/canvas.tsx'), typeof import('./map/canvas.web.tsx')>,
  Twin<typeof import('./notifications.ts'), typeof import('./notifications.web.ts')>,
  Twin<typeof import('./photos.ts'), typeof import('./photos.web.ts')>,
  Twin<typeof import('./ports/chance.ts'), typeof import('./ports/chance.web.ts')>,
  Twin<typeof import('./ports/http.ts'), typeof import('./ports/http.web.ts')>,
  Twin<typeof import('./ports/location.ts'), typeof import('./ports/location.web.ts')>,
  Twin<typeof import('./ports/secrets.ts'), typeof import('./ports/secrets.web.ts')>,
  Twin<typeof import('./ports/storage.ts'), typeof import('./ports/storage.web.ts')>,
  Twin<typeof import('./preferences.ts'), typeof import('./preferences.web.ts')>,
  Twin<typeof import('./restart.ts'), typeof import('./restart.web.ts')>,
  Twin<typeof import('./share.ts'), typeof import('./share.web.ts')>,
  Twin<typeof import('./splash.ts'), typeof import('./splash.web.ts')>,
  Twin<typeof import('./text-scale.ts'), typeof import('./text-scale.web.ts')>,
];
