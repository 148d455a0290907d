export default { name: 'Duri', slug: 'duri', platforms: ['web'] };
