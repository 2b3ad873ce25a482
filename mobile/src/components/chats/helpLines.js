/** For each of the server's regions: free, national, and answered at all hours. Emergencies first. */
export const HELP_LINES = {
  US: [
    { id: 'usEmergency', number: '911' },
    { id: 'usSexualAssault', number: '1-800-656-4673' },
    { id: 'usDomesticViolence', number: '1-800-799-7233' },
  ],
  BR: [
    { id: 'brEmergency', number: '190' },
    { id: 'brWomen', number: '180' },
    { id: 'brHumanRights', number: '100' },
  ],
};
