const { name, slug, scheme, version, userInterfaceStyle, platforms } = require("../app.json").expo;

// Native projects are generated from the root configuration, so plugins and assets are not repeated here.
module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms: [...platforms, "web"] };
