module.exports = { rootDir: '../..', roots: ['<rootDir>/test/bundles'] };
