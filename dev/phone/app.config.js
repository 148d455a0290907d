export default { name: 'Duri', slug: 'duri', platforms: ['ios', 'android'] };
