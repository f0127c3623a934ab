/** Product limits. Error messages interpolate these values by key, as in `{{nameLength}}`. */
export const LIMITS = {
  nameLength: 80,
  textLength: 1000,
  emailLength: 254,
  handleMinLength: 3,
  handleMaxLength: 20,

  signInCodeLength: 6,
  signInCodeLifetimeMinutes: 10,
  signInCodeIntervalSeconds: 60,
  attemptsPerSignInCode: 5,
  signInCodesPerHour: 5,
  signInCodesPerIpPerHour: 60,
  failedSignInsPerDay: 20,

  minPriceCents: 50,
  maxPriceCents: 5000,
  priceLifetimeDays: 90,
  visitsPerDay: 10,
  visitEditsPerDay: 30,

  photosPerVisit: 5,
  photoUploadsPerDay: 100,
  photoEdgePixels: 1600,
  photoBytes: 1_000_000,

  friends: 300,
  outgoingFriendRequests: 50,
  friendRequestsPerDay: 100,
  blockedUsers: 300,

  intervalsPerDay: 3,
  closureDays: 60,
  claimsPerDay: 5,
  menuItemsPerShop: 100,
  menuUpdatesPerDay: 50,
  newShopsPerDay: 10,
  menuItemsPerDay: 30,
  issueReportsPerDay: 30,
  offersPerDay: 3,
  newsPostsPerDay: 3,
  directPriceReportsPerDay: 20,
  factVotesPerDay: 100,
  duplicateShopRadiusMeters: 30,

  exportsPerDay: 5,
  exportLinkLifetimeDays: 7,
} as const;
