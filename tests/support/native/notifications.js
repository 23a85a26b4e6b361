jest.mock('expo-notifications', () => require('../fake-notifications'));
