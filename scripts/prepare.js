// npm runs this for `npm pack`, for an install from git, and after any install in a checkout.
// Only the first two need the web app built. npm marks the second with this variable.
if (process.env.npm_command === 'pack' || process.env._PACOTE_NO_PREPARE_)
  await import('./build-web.js');
