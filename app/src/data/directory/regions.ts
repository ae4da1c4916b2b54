// prettier-ignore
const STATES_BY_REGION = {
  North: ['Chandigarh', 'Delhi', 'Haryana', 'Himachal Pradesh', 'Jammu and Kashmir', 'Ladakh', 'Punjab', 'Rajasthan', 'Uttar Pradesh', 'Uttarakhand'],
  South: ['Andaman and Nicobar Islands', 'Andhra Pradesh', 'Karnataka', 'Kerala', 'Lakshadweep', 'Puducherry', 'Tamil Nadu', 'Telangana'],
  East: ['Bihar', 'Jharkhand', 'Odisha', 'West Bengal'],
  West: ['Dadra and Nagar Haveli and Daman and Diu', 'Goa', 'Gujarat', 'Maharashtra'],
  Central: ['Chhattisgarh', 'Madhya Pradesh'],
  'North-East': ['Arunachal Pradesh', 'Assam', 'Manipur', 'Meghalaya', 'Mizoram', 'Nagaland', 'Sikkim', 'Tripura'],
};

/** Each region with those of `states` that lie in it. A region with none is left out. */
export const regionsOf = (states: readonly string[]) =>
  Object.entries(STATES_BY_REGION)
    .map(([label, all]) => ({ label, values: states.filter((state) => all.includes(state)) }))
    .filter(({ values }) => values.length > 0);
