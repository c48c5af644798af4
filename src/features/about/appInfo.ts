import appConfiguration from '../../../app.json';

export const APP_NAME: string = appConfiguration.expo.name;
export const APP_VERSION: string = appConfiguration.expo.version;
