// The part of libphonenumber that the project uses. The app's bundle holds only this: see frontend/metro.trim.js.
export { PhoneNumber } from 'libphonenumber-js/core';
