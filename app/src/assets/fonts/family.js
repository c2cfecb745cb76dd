// The expo-font plugin in app.json builds Pretendard into the app, in weights 400, 600 and 700.
export const fontFamily = 'Pretendard';
